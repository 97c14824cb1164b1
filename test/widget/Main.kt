import app.sugartide.widget.WidgetSnapshot
import app.sugartide.widget.parseTimestampMs
import java.util.Currency
import java.util.Locale

/** Prints "dayCount|timerSec|savings" for one vector. Arguments: now, languageTag, name=value fields. */
fun main(arguments: Array<String>) {
    val nowMs = parseTimestampMs(arguments[0])
    val locale = Locale.forLanguageTag(arguments[1])
    val fields = arguments.drop(2).associate { it.substringBefore("=") to it.substringAfter("=") }
    val snapshot =
        WidgetSnapshot(
            targetId = fields.getValue("targetId"),
            targetName = fields.getValue("targetName"),
            streakStartMs = parseTimestampMs(fields.getValue("streakStartAt")),
            savedTotal = fields.getValue("savedTotal").toDouble(),
            savingsPerDay = fields.getValue("savingsPerDay").toDouble(),
            currency = Currency.getInstance(fields.getValue("currency")),
            updatedMs = parseTimestampMs(fields.getValue("updatedAt")),
        )

    val timerSec = (nowMs - snapshot.getTimerStartMs(nowMs)) / 1000
    val output = "${snapshot.countStreakDays(nowMs)}|$timerSec|${snapshot.formatSavings(nowMs, locale)}"
    // Bytes keep the output UTF-8 under any system locale.
    System.out.write(output.toByteArray())
    System.out.flush()
}

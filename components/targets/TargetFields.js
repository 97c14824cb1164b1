import { CurrencyField } from '../currency/CurrencyField';
import { DateTimeField } from '../ui/DateTimeField';
import { Column, Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';
import { EmojiField } from './EmojiField';

/** The fields shared by Add Target and Edit Target. `children` follow the price fields. */
export function TargetFields({ form, currencyHint, children }) {
  return (
    <>
      <TextField
        label="Name"
        placeholder="Soda, evening chocolate…"
        {...form.getFieldProps('name')}
      />
      <EmojiField {...form.getFieldProps('emoji')} />
      <Row style={{ alignItems: 'flex-start' }}>
        <Column isFlexible>
          <TextField
            label="Price of one"
            hint="What you usually pay"
            inputMode="decimal"
            {...form.getFieldProps('unitPrice')}
          />
        </Column>
        <Column isFlexible>
          <TextField
            label="How many a day"
            hint="0.5 is every other day"
            inputMode="decimal"
            {...form.getFieldProps('unitsPerDay')}
          />
        </Column>
      </Row>
      {children}
      <CurrencyField hint={currencyHint} {...form.getFieldProps('currency')} />
      <DateTimeField
        label="Start"
        hint="Already started? Pick that time, and it all counts."
        {...form.getFieldProps('startAt')}
      />
    </>
  );
}

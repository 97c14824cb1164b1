const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FUNCTION_IMPORT = 'app.sugartide.widget.clearReplayedLink';

/** Makes MainActivity.onCreate call clearReplayedLink, from WidgetLinkPackage.kt. */
module.exports = function withReplayedLinkFilter(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    modResults.contents = CodeGenerator.mergeContents({
      src: AndroidConfig.CodeMod.addImports(modResults.contents, [FUNCTION_IMPORT], false),
      newSrc: '    clearReplayedLink(intent, savedInstanceState)',
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'sugartide-replayed-link',
      comment: '    //',
    }).contents;
    return activityConfig;
  });
};

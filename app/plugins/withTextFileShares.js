const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RETYPE_CALL = 'app.hayloft.provider.retypeTextFileShare(intent)';

const INSERTIONS = [
  {
    tag: 'text-file-share-on-create',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    ${RETYPE_CALL}`,
  },
  {
    tag: 'text-file-share-on-new-intent',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    ${RETYPE_CALL}
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * Passes each intent through `retypeTextFileShare` before expo-sharing reads it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (activityConfig) => {
    const activity = activityConfig.modResults;
    for (const insertion of INSERTIONS) {
      activity.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: activity.contents,
        comment: '//',
      }).contents;
    }
    return activityConfig;
  });

const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RETYPE_CALL = 'app.hayloft.provider.retypeTextFileShare(intent)';
const DISCARD_CALL = 'app.hayloft.provider.discardRedeliveredShare(intent, savedInstanceState)';

const INSERTIONS = [
  {
    tag: 'share-intent-on-create',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    ${DISCARD_CALL}\n    ${RETYPE_CALL}`,
  },
  {
    tag: 'share-intent-on-new-intent',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    ${RETYPE_CALL}
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * Passes each intent through the functions of `ShareIntents.kt` before expo-sharing reads it.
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

const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const MEDIA_EXCLUSION = '<exclude domain="file" path="media" />';

/** The first resource applies up to Android 11 and the second from Android 12. Device transfer has no quota. */
const RULES_BY_RESOURCE_NAME = {
  backup_rules: `<full-backup-content>${MEDIA_EXCLUSION}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${MEDIA_EXCLUSION}</cloud-backup></data-extraction-rules>`,
};

function writeRuleResources(projectConfig) {
  const resourceDirectory = path.join(projectConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(resourceDirectory, { recursive: true });
  for (const [resourceName, rules] of Object.entries(RULES_BY_RESOURCE_NAME)) {
    writeFileSync(
      path.join(resourceDirectory, `${resourceName}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
    );
  }
  return projectConfig;
}

function referenceRuleResources(manifestConfig) {
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$;
  attributes['android:fullBackupContent'] = '@xml/backup_rules';
  attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return manifestConfig;
}

/** Keeps music and pictures out of Auto Backup, which stops backing up the database too once an app exceeds 25 MB. */
module.exports = function withMediaBackupExclusion(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRuleResources]), referenceRuleResources);
};

const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the entitlement that expo-notifications adds for remote notifications. List it before that plugin. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};

const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Drops the push entitlement that expo-notifications always adds. Local notices do not need it, and a free Apple account
 * cannot sign it. List this before expo-notifications: the plugin listed first has the last word.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

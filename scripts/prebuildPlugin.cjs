// Takes back two things that `expo prebuild` adds. It stands first in app.json, and so runs last.
const fs = require("node:fs");
const path = require("node:path");
const {
  withEntitlementsPlist,
  withFinalizedMod,
} = require("expo/config-plugins");

/** expo-notifications asks for push even if all notifications are local, and a free Apple account cannot sign that. */
function dropPushEntitlement(config) {
  delete config.modResults["aps-environment"];
  return config;
}

/** Prebuild lists Expo and React Native under `dependencies`, which would install them on every server. */
function dropAppDependencies(config) {
  const file = path.join(config.modRequest.projectRoot, "package.json");
  const manifest = JSON.parse(fs.readFileSync(file, "utf8"));
  for (const name of Object.keys(manifest.devDependencies)) {
    delete manifest.dependencies[name];
  }
  fs.writeFileSync(file, `${JSON.stringify(manifest, null, 2)}\n`);
  return config;
}

module.exports = (config) => {
  config = withEntitlementsPlist(config, dropPushEntitlement);
  config = withFinalizedMod(config, ["android", dropAppDependencies]);
  return withFinalizedMod(config, ["ios", dropAppDependencies]);
};

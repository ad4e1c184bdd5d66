const { name, slug, scheme, version, userInterfaceStyle } = require("../app.json").expo;

// This workspace serves JavaScript only. The native development build is made from the app's own configuration.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  extra: { router: { sitemap: false } },
  web: { output: "single", favicon: "../assets/images/icon.png" },
};

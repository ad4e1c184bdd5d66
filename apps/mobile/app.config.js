/** Adds to app.json the Apple Developer team that signs the app and its widget extension. */
module.exports = ({ config }) => ({ ...config, ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID } });

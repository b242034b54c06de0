import type { ConfigContext } from 'expo/config';

const id = process.env.APP_ID || 'com.example.calculatorpay';
const appleTeamId = process.env.APPLE_TEAM_ID || undefined;

/** Adds the maker's own settings, which `.env.example` lists, to app.json. */
export default ({ config }: ConfigContext) => ({
  ...config,
  ios: { bundleIdentifier: id, appleTeamId, ...config.ios },
  android: { package: id, ...config.android },
});

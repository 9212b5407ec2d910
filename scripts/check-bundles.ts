// Fails if a phone bundle holds anything that exists only for development.
import { readdirSync, readFileSync } from 'node:fs';

const DEVELOPMENT_ONLY = /^\/?(dev|test|scripts|node_modules\/react-native-web)\/|\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const folder = `dist/_expo/static/js/${platform}`;
  const sources: string[] = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources);

  if (!sources.includes('/src/device/index.ts')) {
    throw new Error(`The ${platform} bundle lacks the device's services`);
  }
  const strays = sources.filter((source) => DEVELOPMENT_ONLY.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none for development only`);
}

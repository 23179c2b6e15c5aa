import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import {
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Expo compiles a plugin's own file alone, so the script gets a process that reads TypeScript. */
function buildInto(folder: string) {
  const script = pathToFileURL(join(__dirname, '../scripts/build-base-map.mts')).href;
  const code = 'import(process.argv[1]).then((map) => map.buildBaseMap(process.argv[2]))';
  return promisify(execFile)(process.execPath, ['--import', 'tsx', '-e', code, script, folder]);
}

/** Puts the base map where `asset://map.bundle` finds it. Xcode copies a bundle folder whole. */
const withBaseMap: ConfigPlugin = (config) =>
  withXcodeProject(
    withDangerousMod(config, [
      'android',
      async (android) => {
        await buildInto(
          join(android.modRequest.platformProjectRoot, 'app/src/main/assets/map.bundle'),
        );
        return android;
      },
    ]),
    async (ios) => {
      const { platformProjectRoot, projectName = '' } = ios.modRequest;
      const filepath = join(projectName, 'map.bundle');
      await buildInto(join(platformProjectRoot, filepath));
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: projectName,
        project: ios.modResults as unknown,
        isBuildFile: true,
      });
      return ios;
    },
  );

export default withBaseMap;

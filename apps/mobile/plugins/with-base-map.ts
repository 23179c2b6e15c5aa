import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { tsImport } from 'tsx/esm/api';

async function buildInto(folder: string) {
  const script = '../scripts/build-base-map.mts';
  const { buildBaseMap } = (await tsImport(script, pathToFileURL(__filename).href)) as {
    buildBaseMap: (folder: string) => Promise<void>;
  };
  await buildBaseMap(folder);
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

import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { getRequestedUrl } from '../services/platform/location';
import { acceptLink } from '../services/serverSetting/acceptLink.ts';
import { sectionScreens, stackScreens } from './screenRegistry.ts';
import type { ScreenDefinition, StackParamList } from './types.ts';

function mapPaths(screens: ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/'), 'https://*', 'http://*'],
  filter: acceptLink,
  getInitialURL: getRequestedUrl,
  config: {
    path: 'app',
    initialRouteName: 'Sections',
    screens: {
      Sections: { screens: mapPaths(sectionScreens) },
      ...mapPaths(stackScreens),
    },
  },
};

import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { z } from 'zod';
import type { StackParamList } from './types';

const URL_PREFIX = 'timepoint://';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [URL_PREFIX],
  // File URLs from "Open with" arrive through `Linking` too; the `Files` service handles them.
  filter: url => url.startsWith(URL_PREFIX),
  // The default drops the link after 150 ms, which a slow cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      StopDetail: {
        path: 'stop/:stopId',
        parse: { date: text => z.iso.date().safeParse(text).data },
      },
      RouteDetail: 'route/:routeId',
    },
  },
};

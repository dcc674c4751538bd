// The libraries that CocoaPods and Gradle add to the app. Their licences are not in node_modules, so
// update this list when a podspec or build.gradle changes its dependencies, then run `npm run generate`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Platform } from '../metroBundle';
import type { Notice } from './Notice';

interface NativeLibrary {
  name: string;
  licence: keyof typeof LICENCE_TEXTS;
  /** The copyright line or the author, which precedes the licence's text. */
  attribution: string;
  /** Absent for a library that both platforms link. */
  platform?: Platform;
}

function readLicenceText(spdxId: string): string {
  return readFileSync(path.join(__dirname, 'licenceTexts', `${spdxId}.txt`), 'utf8');
}

/** A licence that needs no copy in a binary has only its URL. */
const LICENCE_TEXTS = {
  'Apache-2.0': readLicenceText('Apache-2.0'),
  'BSD-3-Clause': readLicenceText('BSD-3-Clause'),
  MIT: readLicenceText('MIT'),
  'BSL-1.0': 'https://www.boost.org/LICENSE_1_0.txt',
  'Android SDK Licence': 'https://developer.android.com/studio/terms',
  'Google Maps Platform Terms': 'https://cloud.google.com/maps-platform/terms',
};

const BY_GOOGLE = 'By Google.';
const BY_META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** Keyed by the file or package that declares the dependency. A shared library occurs once. */
const LIBRARIES_BY_SOURCE: Record<string, NativeLibrary[]> = {
  'android/app/build.gradle': [
    {
      name: 'AndroidX',
      licence: 'Apache-2.0',
      attribution: 'By the Android Open Source Project.',
      platform: 'android',
    },
    {
      name: 'Google Play Billing',
      licence: 'Android SDK Licence',
      attribution: BY_GOOGLE,
      platform: 'android',
    },
    {
      name: 'Kotlin and kotlinx.coroutines',
      licence: 'Apache-2.0',
      attribution: 'By JetBrains s.r.o. and contributors.',
      platform: 'android',
    },
  ],
  'react-native/third-party-podspecs': [
    { name: 'Boost', licence: 'BSL-1.0', attribution: 'By the Boost authors.' },
    {
      name: 'double-conversion',
      // Its podspec says MIT, but the library's own LICENSE file is BSD.
      licence: 'BSD-3-Clause',
      attribution: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
    },
    {
      name: 'fast_float',
      licence: 'MIT',
      attribution: 'Copyright (c) 2021 The fast_float authors',
    },
    {
      name: 'fmt',
      licence: 'MIT',
      attribution: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    },
    { name: 'Folly', licence: 'Apache-2.0', attribution: BY_META },
    {
      name: 'glog',
      licence: 'BSD-3-Clause',
      attribution: 'Copyright (c) 2008, Google Inc. All rights reserved.',
    },
  ],
  'react-native/scripts/react_native_pods.rb': [
    { name: 'Hermes', licence: 'MIT', attribution: BY_META },
    {
      name: 'SocketRocket',
      licence: 'BSD-3-Clause',
      attribution: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
      platform: 'ios',
    },
    { name: 'Yoga', licence: 'MIT', attribution: BY_META },
  ],
  'react-native/ReactAndroid/build.gradle.kts': [
    { name: 'fbjni', licence: 'Apache-2.0', attribution: BY_META, platform: 'android' },
    { name: 'Fresco', licence: 'MIT', attribution: BY_META, platform: 'android' },
    { name: 'Infer annotations', licence: 'MIT', attribution: BY_META, platform: 'android' },
    {
      name: 'javax.inject',
      licence: 'Apache-2.0',
      attribution: 'By the JSR-330 Expert Group.',
      platform: 'android',
    },
    {
      name: 'JSR 305 annotations',
      licence: 'Apache-2.0',
      attribution: 'By the FindBugs project.',
      platform: 'android',
    },
    {
      name: 'OkHttp and Okio',
      licence: 'Apache-2.0',
      attribution: 'By Square, Inc.',
      platform: 'android',
    },
    { name: 'SoLoader', licence: 'Apache-2.0', attribution: BY_META, platform: 'android' },
  ],
  '@notifee/react-native': [
    { name: 'EventBus', licence: 'Apache-2.0', attribution: 'By greenrobot.', platform: 'android' },
    { name: 'Guava', licence: 'Apache-2.0', attribution: BY_GOOGLE, platform: 'android' },
  ],
  'react-native-maps': [
    { name: 'Google Maps SDK', licence: 'Google Maps Platform Terms', attribution: BY_GOOGLE },
    { name: 'Google Maps Utils', licence: 'Apache-2.0', attribution: BY_GOOGLE },
    {
      name: 'Google Play services',
      licence: 'Android SDK Licence',
      attribution: BY_GOOGLE,
      platform: 'android',
    },
  ],
  'react-native-mmkv': [
    {
      name: 'MMKV',
      licence: 'BSD-3-Clause',
      attribution:
        'Copyright (C) 2018 THL A29 Limited, a Tencent company. All rights reserved.\n\n' +
        'This product includes software developed by the OpenSSL Project for use in the OpenSSL ' +
        'Toolkit (http://www.openssl.org/), and cryptographic software written by Eric Young ' +
        '(eay@cryptsoft.com).',
    },
  ],
  'react-native-screens': [
    {
      name: 'Material Components',
      licence: 'Apache-2.0',
      attribution: BY_GOOGLE,
      platform: 'android',
    },
  ],
};

export function listNativeNotices(platform: Platform): Notice[] {
  return Object.values(LIBRARIES_BY_SOURCE)
    .flat()
    .filter(library => (library.platform ?? platform) === platform)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map(({ name, licence, attribution }) => ({
      name,
      licence,
      text: `${attribution}\n\n${LICENCE_TEXTS[licence]}`,
    }));
}

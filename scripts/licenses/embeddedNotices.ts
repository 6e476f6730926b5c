import type { ComponentNotice } from './readPackageNotice';

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** Fonts, native libraries and vendored code: they ship inside other packages, or through them. */
export const EMBEDDED_NOTICES: ComponentNotice[] = [
  {
    name: 'Inter',
    licenseId: 'OFL-1.1',
    copyright: 'Copyright (c) 2020 The Inter Project Authors',
  },
  { name: 'Feather icons', licenseId: 'MIT', copyright: 'Copyright (c) 2013-present Cole Bemis' },
  {
    name: 'web-streams-polyfill',
    licenseId: 'MIT',
    copyright: 'Copyright 2024 Mattias Buelens, Diwank Singh Tomer and other contributors.',
  },
  {
    name: 'MMKV',
    licenseId: 'BSD-3-Clause',
    copyright: 'Copyright (C) 2018 THL A29 Limited, a Tencent company. All rights reserved.',
  },
  {
    name: 'OpenSSL (in MMKV)',
    licenseId: 'OpenSSL',
    copyright:
      'Copyright (c) 1998-2018 The OpenSSL Project. All rights reserved.\nCopyright (C) 1995-1998 Eric Young (eay@cryptsoft.com). All rights reserved.',
  },
  { name: 'Hermes', licenseId: 'MIT', copyright: META },
  { name: 'Yoga', licenseId: 'MIT', copyright: META },
  { name: 'Fresco', licenseId: 'MIT', copyright: META },
  { name: 'Folly', licenseId: 'Apache-2.0', copyright: META },
  { name: 'fbjni', licenseId: 'Apache-2.0', copyright: META },
  { name: 'SoLoader', licenseId: 'Apache-2.0', copyright: META },
  { name: 'fast_float', licenseId: 'MIT', copyright: 'Copyright (c) 2021 The fast_float authors' },
  { name: 'glog', licenseId: 'BSD-3-Clause', copyright: 'Copyright (c) Google Inc.' },
  {
    name: 'double-conversion',
    licenseId: 'BSD-3-Clause',
    copyright: 'Copyright (c) The V8 project authors',
  },
  {
    name: 'SocketRocket',
    licenseId: 'BSD-3-Clause',
    copyright: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  },
  {
    name: 'AndroidX',
    licenseId: 'Apache-2.0',
    copyright: 'Copyright (c) The Android Open Source Project',
  },
  {
    name: 'Material Components',
    licenseId: 'Apache-2.0',
    copyright: 'Copyright (c) The Android Open Source Project',
  },
  { name: 'Kotlin', licenseId: 'Apache-2.0', copyright: 'Copyright (c) JetBrains s.r.o.' },
  { name: 'OkHttp', licenseId: 'Apache-2.0', copyright: 'Copyright (c) Square, Inc.' },
  { name: 'Okio', licenseId: 'Apache-2.0', copyright: 'Copyright (c) Square, Inc.' },
];

/** Autolinked through `expo`. Their native code ships even though no bundle imports them. */
export const NATIVE_ONLY_PACKAGES = ['@expo/dom-webview', '@expo/log-box', 'expo-file-system'];

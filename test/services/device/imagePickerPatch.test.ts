import { readFileSync } from 'node:fs';

import packageJson from '../../../package.json';

test('the installed image picker tests the media types before its Live Photo check', () => {
  const source = readFileSync('node_modules/expo-image-picker/ios/MediaHandler.swift', 'utf8');

  expect(source).toContain('if options.mediaTypes.contains(.livePhotos) && itemProvider.canLoadObject');
});

test('iOS builds the patched image picker from source instead of using a precompiled one', () => {
  expect(packageJson.expo.autolinking.ios.buildFromSource).toContain('expo-image-picker');
});

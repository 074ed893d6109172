import '@expo/metro-runtime';
import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { App } from '../../apps/mobile/src/app';
import { createBrowserServices } from './browser-services';

// By default the QR decoder is fetched from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasm).uri } });

// Tests export the preview once and choose its server at run time.
const services = createBrowserServices(
  localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
);

// react-native-web takes the layout direction from a `dir` prop, which React Native's types lack.
const rootProps = { dir: services.localization.isRightToLeft ? 'rtl' : 'ltr', style: { flex: 1 } };

document.dir = rootProps.dir; // Modals render outside the root view.

function Preview(): ReactElement {
  return (
    <View {...rootProps}>
      <App services={services} />
    </View>
  );
}

registerRootComponent(Preview);

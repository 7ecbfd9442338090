jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// The mock that expo-router's test library forces on Reanimated breaks the bottom sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ko' }] }));

// These two throw on import. A test that uses one gives its own stand-in.
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-notifications', () => ({}));

// MMKV falls back to memory, but forgets a store each time it is opened; a phone does not.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => {
  const { createMMKV } = jest.requireActual('react-native-mmkv');
  const stores = new Map();
  return { stores, createMMKV: ({ id }) => stores.get(id) ?? stores.set(id, createMMKV({ id })).get(id) };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(760),
    measureFirstChildLayout: box(760),
    measureItemLayout: box(70),
  };
});

// The preset's Modal never reports that it has gone, as the real one does on iOS.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component } = require('react');
  const { jsx } = require('react/jsx-runtime');
  class Modal extends Component {
    componentDidUpdate({ visible }) {
      if (visible && !this.props.visible && require('react-native').Platform.OS === 'ios')
        this.props.onDismiss?.();
    }
    render() {
      return this.props.visible === false ? null : jsx('Modal', this.props);
    }
  }
  return { __esModule: true, default: Modal };
});

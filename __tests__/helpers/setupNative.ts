import { configure } from '@testing-library/react-native';

// The first render of a screen loads its modules, which is slow with a cold transform cache.
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// A first render loads its modules lazily, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

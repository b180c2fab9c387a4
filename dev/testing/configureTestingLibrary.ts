import { configure } from '@testing-library/react-native';

// The default of one second is too short for rendering the whole app on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

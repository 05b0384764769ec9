import { configure } from '@testing-library/react-native';

// The default of one second is too short for a request and a render on a loaded machine.
configure({ asyncUtilTimeout: 20_000 });

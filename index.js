import 'react-native-get-random-values';
import { createNativePlatform } from './src/platform/createNativePlatform';
import { startApp } from './src/platform/navigation/startApp';

startApp(createNativePlatform());

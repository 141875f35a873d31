import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { BASE_PORTS, getAddresses } from '../addresses';

const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${bundleHost}`);

/** Addresses of the stack that served this bundle. */
export const STACK_ADDRESSES = getAddresses(hostname, Number(port) - BASE_PORTS.app);

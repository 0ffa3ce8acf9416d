// Web APIs that uuid and @noble/ciphers need and Hermes lacks. Entry points import this first.
import 'react-native-get-random-values';
import '@bacons/text-decoder/install';

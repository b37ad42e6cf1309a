import './textDecoder';
import 'intl-pluralrules';
import 'react-native-get-random-values';

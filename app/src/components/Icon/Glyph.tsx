export {Lucide as Glyph} from '@react-native-vector-icons/lucide/static';

export { MaterialIcons as default } from '@react-native-vector-icons/material-icons/static';

/// <reference types="react-native-css/types" />
/// <reference types="expo/types" />

import './src/push/backgroundSync';
import 'expo-router/entry';

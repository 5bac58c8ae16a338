import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '../types/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

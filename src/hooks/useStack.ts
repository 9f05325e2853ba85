import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { StackRoutes } from '../components/Navigation/routes';

export const useStack = (): NavigationProp<StackRoutes> => useNavigation();

import { PERMISSIONS } from 'react-native-permissions';

export const cameraPermission = PERMISSIONS.ANDROID.CAMERA;

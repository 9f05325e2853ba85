/** iOS asks by itself when Bluetooth is first started, and tells of a refusal in the state. */
export const hasBluetoothPermission = async (): Promise<boolean> => true;

export const askBluetoothPermission = async (): Promise<unknown> => undefined;

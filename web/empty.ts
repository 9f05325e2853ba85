// The icon library imports expo-font only to load fonts on a phone. Here CSS loads them.
export {};

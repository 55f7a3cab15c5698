const keychain = new Map();

export const getItemAsync = async (key) => keychain.get(key) ?? null;
export const setItemAsync = async (key, value) => void keychain.set(key, value);
export const deleteItemAsync = async (key) => void keychain.delete(key);

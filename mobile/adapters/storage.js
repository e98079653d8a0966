import AsyncStorage from "@react-native-async-storage/async-storage";

export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),

  async listKeys(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).sort();
  },

  // AsyncStorage rejects an empty list in its multi-key methods.
  getEntries: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),

  async setEntries(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },

  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

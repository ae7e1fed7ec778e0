export {
    deleteItemAsync as erase,
    getItemAsync as read,
    setItemAsync as write,
} from 'expo-secure-store';

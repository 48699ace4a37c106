// The database goes first, since it takes longest and opens on another thread while the screens' code loads.
import './providers/openAtStart';
import 'expo-router/entry';

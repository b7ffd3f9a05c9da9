// Unlike React Native's own fetch, it streams the response.
export { fetch as fetchStream } from 'expo/fetch';

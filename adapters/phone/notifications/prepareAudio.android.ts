// Here `setAudioModeAsync` also turns the speakerphone on, which would move a call to it. Without
// it the chime still sounds with the ringer off, and music pauses for as long as it lasts.
export { asyncNoop as prepareAudio } from 'es-toolkit';

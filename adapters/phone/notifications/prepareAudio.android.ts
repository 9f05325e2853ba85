// Here `setAudioModeAsync` also turns the speakerphone on, which would move a call to it. Without
// it the chime still sounds with the ringer off, and a patch makes it mix with music.
export { asyncNoop as prepareAudio } from 'es-toolkit';

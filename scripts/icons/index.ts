/** Writes every icon and splash image, and the colours that the native projects need. */
import { writeAndroidIcons } from './android';
import { writeIosIcons } from './ios';
import { writeWebIcons } from './web';

void Promise.all([writeAndroidIcons(), writeIosIcons(), writeWebIcons()]);

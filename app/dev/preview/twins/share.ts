import { fileAt } from '../../phoneFiles';

export default {
  async open({ url }: { url: string }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(fileAt(url));
    link.download = decodeURI(url.split('/').at(-1)!);
    link.click();
    return { success: true, message: '' };
  },
};

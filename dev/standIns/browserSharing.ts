import type { SharingService } from '@/services/device/sharing';

/** Shows `content` in a dialog that stands in for the system share sheet. */
function showShareSheet(content: Node | string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Share sheet';
  dialog.style.cssText = 'display:grid;gap:12px;border:0;border-radius:24px;font-family:sans-serif';
  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close';
  closeButton.onclick = () => dialog.close();
  dialog.append(content, closeButton);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

export const browserSharing: SharingService = {
  shareText: showShareSheet,
  shareFile({ uri, title }) {
    const image = Object.assign(document.createElement('img'), { src: uri, alt: title });
    image.style.cssText = 'max-width:100%;max-height:70vh';
    return showShareSheet(image);
  },
  // `shareFile` shows the image from its address, so there is no download.
  async deleteDownloads() {},
};

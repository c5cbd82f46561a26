const folder = () => navigator.storage.getDirectory();

/** The browser's private file system plays the phone's. */
export const files = {
  async write(name, bytes) {
    const handle = await (await folder()).getFileHandle(name, { create: true });
    await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
  },
  async read(name) {
    const handle = await (await folder()).getFileHandle(name);
    return new Uint8Array(await (await handle.getFile()).arrayBuffer());
  },
  remove: async (name) => (await folder()).removeEntry(name),
  list: async () => Array.fromAsync((await folder()).values(), (handle) => handle.getFile()),
};

const plainCopies = [];

function follow({ bytes }, link) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  plainCopies.push(href);
  Object.assign(document.createElement('a'), { href, ...link }).click();
}

/** Opens a PDF in a new tab, and shares it as a download. */
export const viewer = {
  open: async (pdf) => follow(pdf, { target: '_blank' }),
  share: async (pdf) => follow(pdf, { download: pdf.name }),
  clear: async () => plainCopies.splice(0).forEach((href) => URL.revokeObjectURL(href)),
};

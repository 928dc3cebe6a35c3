const urls = import.meta.glob('../../assets/tiles/*.png', { eager: true, import: 'default' });

export const tileUriOf = (name) => urls[`../../assets/tiles/${name}.png`];

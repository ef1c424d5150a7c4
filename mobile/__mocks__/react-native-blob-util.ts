export default { fs: { hash: jest.fn(), slice: jest.fn() } };

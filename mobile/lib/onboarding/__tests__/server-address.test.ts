import { candidateUrls } from '../utils/server-address';

test.each([
    [' Photos.example.com/setup?key=1 ', ['https://photos.example.com']],
    ['https://photos.example.com:8443/', ['https://photos.example.com:8443']],
    ['http://100.101.1.2:2380', ['http://100.101.1.2:2380']],
    ['http://[::1]:2380', ['http://[::1]:2380']],
    ['192.168.1.20:2380', ['https://192.168.1.20:2380', 'http://192.168.1.20:2380']],
    ['nas.local', ['https://nas.local', 'http://nas.local', 'http://nas.local:2380']],
])('%s', (typed, urls) => expect(candidateUrls(typed)).toEqual(urls));

test.each([
    'http://photos.example.com',
    'http://172.32.0.1',
    'http://100.128.0.1',
    'http://192.168.1.1.example.com',
    'http://localhost@example.com',
    'ftp://nas.local',
    'two words',
    '',
])('refuses %j', (typed) => expect(() => candidateUrls(typed)).toThrow());

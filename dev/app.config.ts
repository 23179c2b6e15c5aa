import config from '@goodcheck/mobile/app.json' with { type: 'json' };

export default config;

// The tests run far from the event's time zone, so that a dependency on local time fails them.
process.env.TZ = 'Asia/Tokyo';

module.exports = {
  projects: [
    {
      displayName: 'transit',
      testMatch: ['<rootDir>/packages/transit/**/*.test.ts'],
    },
  ],
};

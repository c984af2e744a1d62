export const privacy = {
  sections: [
    {
      title: 'Your location',
      body: 'Your phone finds the nearest stop by itself. Your location is never saved or sent to our server.',
    },
    {
      title: 'On your phone',
      body: 'Your accreditation number, favourites, settings, recent searches and the timetable. Signing out erases them. Your chat with Jojo disappears when the app restarts.',
    },
    {
      title: 'Your sign-in',
      body: 'Our server knows no names. It keeps a coded form of your accreditation number until the Games are over, and a coded form of your sign-in until you sign out or it expires, normally after 30 days.',
    },
    {
      title: 'Your alerts',
      body: 'While you track a shuttle, our server keeps its line and trip, your stop, alert time and language, your type of phone and the codes needed to notify it. All of it is deleted when tracking ends. Apple or Google delivers the notifications.',
    },
    {
      title: 'Your airport shuttle',
      body: 'Our server keeps its date, time and stop, and when you confirmed it, until the Games are over. The transport team can see this.',
    },
    {
      title: 'Your questions',
      body: 'Questions to Jojo are answered, never stored. To stop abuse, our server counts failed sign-ins per network and requests per accreditation, in coded form, for less than two hours.',
    },
    {
      title: 'No ads',
      body: 'Tukki has no advertising and keeps no record of how you use it. The map comes from Google Maps, which receives your network address, the area on screen, and its own usage and diagnostic data.',
    },
  ],
};

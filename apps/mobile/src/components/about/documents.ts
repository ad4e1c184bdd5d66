export interface Document {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

export const PRIVACY_DOCUMENT: Document = {
  title: "Privacy",
  summary: "Lampway collects nothing about you.",
  sections: [
    {
      heading: "What stays on this phone",
      body: "Your steps, moods, notes, kept verses, walks and settings. There is no account, no advertising and no tracking, and none of it goes into your phone’s cloud backup.",
    },
    {
      heading: "What Lampway asks for",
      body: "Motion access, to read your step count, and notifications, if you want them. On iPhone, saving a verse card asks to add it to your photos. Lampway never uses your location or microphone. Verses are read by a voice on your phone.",
    },
    {
      heading: "What leaves this phone",
      body: "Only what you send yourself: a verse that you share, or a backup that you export. Lampway also asks your app store about prices and whether you have Plus. We never see your payment details.",
    },
    {
      heading: "Erasing your data",
      body: "Reset all data, in Settings, erases everything, and so does deleting the app. To move to a new phone, export a backup first.",
    },
  ],
};

export const TERMS_DOCUMENT: Document = {
  title: "Terms",
  summary: "Lampway is for your personal use, under your app store’s standard license.",
  sections: [
    {
      heading: "Subscriptions",
      body: "Plus is charged to your app store account at the price shown before you buy. It renews each month or year until you cancel. To avoid the next charge, cancel in your store’s subscription settings at least 24 hours before it is due. Deleting the app does not cancel it.",
    },
    {
      heading: "Free trial",
      body: "If the store offers you a trial, it becomes a paid subscription when it ends, unless you cancel at least 24 hours before then.",
    },
    {
      heading: "Lifetime and refunds",
      body: "The lifetime unlock is one payment, tied to your store account. Refunds are handled by your app store, under its own rules.",
    },
    {
      heading: "Walk with care",
      body: "Step counts are estimates, and Lampway is not medical or mental health advice. Stay aware of your surroundings while you listen. If you are struggling, please talk to someone you trust or call a local helpline.",
    },
  ],
};

export const CREDITS_DOCUMENT: Document = {
  title: "Credits",
  summary: "With thanks to those whose work we build on.",
  sections: [
    {
      heading: "World English Bible",
      body: "In the public domain, from eBible.org. “World English Bible” is a trademark of eBible.org.",
    },
    {
      heading: "King James Version",
      body: "The text prepared by the CrossWire Bible Society. It is in the public domain outside the United Kingdom, where the rights are vested in the Crown.",
    },
    {
      heading: "How verses were chosen",
      body: "An AI model selected the passages and matched them to moods. Their words come from the translations themselves.",
    },
    {
      heading: "Type and icons",
      body: "Inter, Newsreader and Plus Jakarta Sans are used under the SIL Open Font License. The icons are from Lucide, under the ISC License.",
    },
  ],
};

export const attestation = {
  title: 'What the hardware says',
  consent: {
    title: 'Get a second opinion',
    message:
      'A rooted phone can lie about itself. Its secure hardware keeps its own record of how the phone started. Sonda asks it to sign that record for a temporary key, then deletes the key.',
    googleTitle: 'Android may contact Google',
    googleMessage:
      'To answer, Android may fetch new certificates from Google. Sonda itself sends nothing, and keeps only the verdict, for the audit.',
    action: 'Ask the hardware',
  },
  pending: 'Asking the hardware. This can take up to 30 seconds.',
  askAgain: 'Ask again',
  verdicts: {
    verified: {
      headline: 'The hardware vouches for a locked start',
      explanation:
        'The bootloader is locked, and the phone started software signed by its maker. This says nothing about the apps installed on it.',
    },
    customKey: {
      headline: 'Locked with a custom key',
      explanation:
        'The phone started a system that is not the maker’s, signed with a key that someone installed. That is expected if you chose such a system yourself.',
    },
    bootContradiction: {
      headline: 'The hardware contradicts Android',
      explanation:
        'They disagree about how this phone started. Tools that hide root have this effect, so treat the system as modified.',
    },
    unlocked: {
      headline: 'The bootloader is unlocked',
      explanation:
        'The hardware says that any software can start this phone, so the system may have been modified.',
    },
    notVerified: {
      headline: 'The system was not verified',
      explanation:
        'The hardware says that the running system did not pass its check at start-up, so it may have been modified.',
    },
    patchContradiction: {
      headline: 'The patch levels differ',
      explanation:
        'The hardware and Android name different security patches. Android’s may have been changed, or the maker did not update both.',
    },
    noBootState: {
      headline: 'The hardware does not say how the phone started',
      explanation:
        'Its answer is properly signed, but holds nothing about the bootloader.',
    },
    software: {
      headline: 'This answer proves nothing',
      explanation:
        'Android’s own software answered, not secure hardware. That is usual on older phones and emulators.',
    },
    brokenLink: {
      headline: 'A signature does not hold',
      explanation:
        'The answer may have been changed after it was signed, or the phone’s keys are faulty. Nothing in it is proven.',
    },
    wrongChallenge: {
      headline: 'This answers a different request',
      explanation:
        'It lacks the random number that Sonda just sent, so it may be an old answer or another phone’s. Nothing in it is proven.',
    },
    attestedIssuer: {
      headline: 'An app’s key signed this answer',
      explanation:
        'It should be signed by the hardware’s own key. An app can sign anything, so nothing in it is proven.',
    },
    uncheckedLink: {
      headline: 'A signature could not be checked',
      explanation:
        'This phone could not verify every signature in the answer, so nothing in it is proven.',
    },
    foreignRoot: {
      headline: 'Sonda does not know the signer',
      explanation:
        'The signatures do not lead to a Google key that Sonda knows, so nothing is proven. That is usual on phones sold without Google’s apps.',
    },
    outdated: {
      headline: 'A certificate is out of date',
      explanation:
        'It is not valid on this phone’s date, so nothing is proven. Check the date, go online for a while and ask again.',
    },
  },
  comparisonTitle: 'Side by side',
  claims: {
    isLocked: 'Bootloader',
    bootState: 'System at start-up',
    patchMonth: 'Security patch',
  },
  sources: {
    hardware: 'Hardware says',
    certificate: 'Answer claims',
    system: 'Android says',
  },
  agreement: {
    same: 'Same',
    different: 'Different',
    notCompared: 'Not compared',
    unproven: 'Not proven',
  },
  lockState: {
    locked: 'Locked',
    unlocked: 'Unlocked',
  },
  bootState: {
    verified: 'The maker’s',
    selfSigned: 'Custom key',
    unverified: 'Not verified',
    failed: 'Failed its check',
  },
  evidence: {
    title: 'Evidence',
    signer: 'Stated origin',
    links: 'Valid signatures',
    linkCount: '{{validCount}} of {{totalCount}}',
    root: 'Root key',
    googleRoot: 'Google’s',
    foreignRoot: 'Not recognised',
    challenge: 'Random challenge',
    challengeCorrect: 'Matches',
    challengeWrong: 'Does not match',
  },
  securityLevel: {
    software: 'Software',
    tee: 'Secure area (TEE)',
    strongbox: 'Security chip (StrongBox)',
  },
  limits: {
    title: 'What Sonda cannot know',
    revocationTitle: 'Whether the key was revoked',
    revocationMessage:
      'Google lists leaked keys online. Sonda works offline, so an answer forged with a leaked key would pass here.',
    tamperingTitle: 'Whether Sonda was altered',
    tamperingMessage:
      'Someone with root can change what any app shows, including this screen.',
  },
  failure: {
    title: 'No usable answer',
    meaning: 'This is no sign for or against the phone.',
    reasons: {
      absent: 'This phone gave no certificates.',
      denied: 'Android refused the request.',
      error:
        'Android could not create the key. Some phones need to be online for it, and some cannot do it at all.',
      timeout: 'The hardware did not answer in time.',
      malformed: 'Sonda could not read the certificates.',
    },
  },
} as const;

export const problems = {
  fields: {
    toMend_one: 'One answer needs another look.',
    toMend_other: '{{count}} answers need another look.',
    chooseOne: 'Choose one.',
    tooLong: 'Keep it to {{max}} characters. This has {{length}}.',
    badCharacter: 'This holds a character that cannot be saved. Try typing it again.',
    use: 'Use',
    weight: {
      empty: 'Enter a weight.',
      unreadable: 'Enter a weight as a number, like {{example}}.',
      badOunces: 'With ounces, enter whole pounds, and fewer than 16 ounces.',
      outOfRange: 'Enter a weight within {{range}}.',
      looksLikeGrams: 'That is more than any cat or dog weighs. Was it in grams?',
    },
    amount: {
      empty: 'Enter an amount.',
      unreadable: 'Enter the amount as a number.',
      otherUnit: 'This field counts in {{unit}}. Enter the amount in {{unit}}.',
      outOfRange: 'Enter from {{min}} to {{max}} {{unit}}.',
    },
    energy: {
      empty: 'Enter the energy from the label.',
      unreadable: 'Enter the energy as a number.',
      unclear:
        'It is not clear what each figure here is per. Enter just one figure, and choose its measure above.',
      tooLong: 'That is over {{max}} characters. Paste just the line that gives the calories.',
      notAsFed:
        'A “dry matter” or “gross” figure is more than a pet gets from the food. Enter just the metabolisable energy, as fed.',
      tooThin: '{{stated}} is too little for a main food.',
      tooRich: '{{stated}} is more than any such food has.',
      likely_zero: 'Check the figure and its measure.',
      likely_one: 'Does the label say {{first}}?',
      likely_other: 'Does the label say {{first}}, or {{second}}?',
      disagree: '{{stated}} and {{other}} cannot both be right. Check them, or keep just one.',
      twoSizes: 'This gives both {{stated}} and {{other}}. Keep just the size that you feed.',
      oddWeight:
        'That makes one {{unit}} {{grams}} with {{kcal}}, which cannot be right. Check both figures and their units.',
      noSize: 'Enter its size as a number, and choose the unit beside it.',
      cupIsVolume:
        'That is a measuring cup’s volume, and dry food weighs about half as much. Weigh a level cupful, and enter that.',
    },
    analysis: {
      percent: 'Enter 0 to 100.',
      overWhole: 'These add up to {{total}}, which is more than the whole food. Check each one.',
      underWhole:
        'These add up to only {{total}}. Check the moisture, which is about 80% in wet food.',
      tooThin: 'That is too little energy for a main food. Save a broth or a soup as a treat.',
    },
  },
  problems: {
    unreachable: 'Tuckwell could not be reached. Check your connection and try again.',
    storage:
      'This device could not store that, so nothing was saved. Free some space and try again.',
    invalid: 'Something in this is not valid any more. Enter it again.',
    bad_proof: 'That sign-in is wrong, already used or too old. Check it, or ask for a new one.',
    unauthenticated: 'Please sign in again.',
    owner_only: 'Only the household’s owner can do this.',
    not_your_entry: 'You can change only the entries that you logged.',
    pet_limit: 'The household has no room for another pet.',
    food_limit: 'That pet has no room for another food. Delete one that it no longer eats.',
    assessment_limit: 'The household has used its free body checks.',
    member_limit: 'That household has no free place. Ask its owner to make room.',
    pet_read_only: 'That pet is read-only, as the household has no room for it on Free.',
    member_read_only:
      'You can look but not log, as the household has more members than Free has room for.',
    pro_only: 'This needs Tuckwell Pro.',
    purchase_unconfirmed:
      'The store has not confirmed that subscription. If you were charged, try Restore purchases in a few minutes.',
    not_found: 'That pet or person is no longer in your household.',
    bad_invite:
      'That code does not work. It may be mistyped, used or over 7 days old. Ask for a new one.',
    needs_weight: 'This needs a recent weight. Log one, then try again.',
    needs_assessment: 'A goal needs a body check first.',
    plan_changed: 'The plan has changed since. Have another look at it.',
    plan_paused: 'The plan is on hold. Resume it first.',
    needs_vet: 'With these health answers, only your vet can say what to feed.',
    already_member: 'You already belong to this household.',
    household_has_pets:
      'Your own household has pets, and joining another would leave them behind. Invite the others to yours instead, or delete your pets first, archived ones too.',
    household_has_members:
      'Other people belong to your household. Remove them first, or invite the others to yours.',
    owner_cannot_leave: 'The owner cannot leave their own household.',
    too_large: 'That is too much to send at once.',
    throttled_one: 'Too many tries. Wait a minute, then try again.',
    throttled_other: 'Too many tries. Wait {{count}} minutes, then try again.',
    server_error: 'Something went wrong on our side. Try again in a moment.',
    mail_unavailable: 'We could not send the mail just now. Try again in a few minutes.',
    provider_unavailable: 'That way of signing in is not answering. Try again, or use your e-mail.',
  },
  storage: {
    dismiss: 'Got it',
    nearlyFull: {
      title: 'This device is nearly full',
      text: 'Tuckwell made room by keeping less here. Nothing is lost, but older days may need a connection. Free some space when you can.',
    },
    full: {
      title: 'This device is full',
      text: 'What you log still goes to your household. Until you free some space, Tuckwell may need a connection to open and to log.',
    },
    blocked: {
      title: 'Nothing can be kept on this device',
      text: 'It is full, or this is a private window. Tuckwell still works while you are online, but you will need to sign in each time.',
    },
    cacheUnreadable: {
      title: 'Your records were fetched again',
      text: 'This device could not read its own copy. Everything saved to your household is back.',
    },
    signInUnreadable: {
      title: 'Please sign in again',
      text: 'This device could not read your sign-in. Your records are safe, and anything waiting here will be sent.',
    },
    unstored: {
      title: 'Keep Tuckwell open',
      text_one:
        'This device could not store 1 change, which is still waiting to be sent. If you close Tuckwell now, you will need to log it again.',
      text_other:
        'This device could not store {{count}} changes, which are still waiting to be sent. If you close Tuckwell now, you will need to log them again.',
    },
    reminders: {
      title: 'Your reminders are off',
      text: 'This device could not read which ones you chose, so none will ring.',
      set: 'Set them again',
      leave: 'Leave them off',
    },
  },
  sync: {
    offline: 'Offline',
    pending: 'Pending sync',
    failed: 'Not saved',
    fetching: 'Fetching your household…',
    serverBusy: 'The server is busy. This will carry on by itself.',
    waitingTitle: 'Waiting for a connection',
    waitingText: 'This device needs to fetch your household once. After that it works offline.',
    waitingAgainText:
      'This device could not read its copy of your household, and will fetch it again. The records themselves are safe.',
    keptToSend_one: 'The 1 change you made here is kept, and will be sent.',
    keptToSend_other: 'The {{count}} changes you made here are kept, and will be sent.',
    onlyHere_one: '1 change is on this device only.',
    onlyHere_other: '{{count}} changes are on this device only.',
    unsent_one: '1 change was not saved',
    unsent_other: '{{count}} changes were not saved',
    unreadable_one: '1 change could not be read',
    unreadable_other: '{{count}} changes could not be read',
    unreadableTag: 'Could not be read',
    unreadableTitle: 'A change made on this device',
    unreadableText:
      'It may not have reached your household. Check your latest meals and weights, and log any that is missing. Then you can discard this.',
    tellOthers:
      'Nobody else can see this, so tell them that it was given. It waits here until there is room to save it.',
    unsentTitle: 'Not saved',
    unsentIntro:
      'These were turned down. They are kept on this device, and do not count in any total.',
    noneTitle: 'Nothing to sort out',
    noneText: 'A change that is turned down waits here until you retry or discard it.',
    write: {
      savePet: 'Pet details',
      saveFood: 'Food',
      importWeights: 'Imported weights',
      undoImport: 'Undoing an import',
      assess: 'Body check',
      setGoal: 'New goal',
      correctDrift: 'Budget change',
      slowLoss: 'Budget change',
      setPlanStatus: 'Pausing or resuming',
      setVetKcal: 'Vet’s figure',
      setHealth: 'Health answers',
      noteAppetite: 'Appetite',
      explainLoss: 'Closing an alert',
      seeMilestones: 'Celebration',
      setActivePet: 'Active pet',
      remove: 'Deletion',
      saveProfile: 'Your settings',
      setTimeZone: 'Time zone',
    },
  },
};

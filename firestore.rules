rules_version = '2';

// Anything not matched here is denied. Clinical records are reached only through audited functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // A token stays valid for an hour, so the server-written user record decides.
    function isActive() {
      let user = getData('users', request.auth.uid);
      return user.status == 'active'
        && request.auth.token.auth_time * 1000 >= user.sessionsValidFrom;
    }

    function isOwner(userId, roles) {
      return request.auth != null && request.auth.uid == userId
        && request.auth.token.role in roles && isActive();
    }

    function isAppUser(userId) {
      return isOwner(userId, ['patient', 'therapist']);
    }

    function isTherapist(userId) {
      return isOwner(userId, ['therapist']);
    }

    // The record's patient, or its therapist while still on the care team.
    function isParty(record) {
      return isOwner(record.patientId, ['patient'])
        || (isTherapist(record.therapistId)
          && record.therapistId in getData('users', record.patientId).therapistIds);
    }

    function hasFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isOptionalId(value) {
      return value == null || isText(value, 1, 128);
    }

    function isOptionalInteger(value, min, max) {
      return value == null || (value is int && value >= min && value <= max);
    }

    function isDiscipline(value) {
      return value in ['PT', 'OT', 'SLP'];
    }

    match /settings/{userId} {
      function isValid(data) {
        return hasFields(data, ['mutedGroups', 'reminderHour'])
          && isList(data.mutedGroups, 8)
          && data.mutedGroups.hasOnly([
            'messages', 'plans', 'visits', 'visitReminders', 'waiting', 'alerts', 'support',
            'careTeam'
          ])
          && isOptionalInteger(data.reminderHour, 0, 23);
      }
      allow get: if isAppUser(userId);
      allow create, update: if isAppUser(userId) && isValid(request.resource.data);
    }

    match /deviceTokens/{tokenId} {
      function isValid(data) {
        return hasFields(data, ['userId', 'token', 'platform']) && isAppUser(data.userId)
          && isText(data.token, 1, 4096) && isText(data.platform, 1, 20);
      }
      allow read, delete: if isAppUser(resource.data.userId);
      allow create: if isValid(request.resource.data);
      allow update: if isAppUser(resource.data.userId) && isValid(request.resource.data);
    }

    match /tickets/{ticketId} {
      function isValid(data) {
        return hasFields(data, ['userId', 'category', 'text', 'status', 'reply', 'createdAt'])
          && isAppUser(data.userId)
          && data.category in ['bug', 'question', 'feedback']
          && isText(data.text, 10, 2000)
          && data.status == 'open' && data.reply == null
          && data.createdAt is int
          && math.abs(data.createdAt - request.time.toMillis()) <= 5 * 60 * 1000;
      }
      allow read, delete: if isAppUser(resource.data.userId);
      allow create: if isValid(request.resource.data)
        && ticketId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    match /availability/{therapistId} {
      function isValid(data) {
        return hasFields(data, ['windows', 'blockedDates'])
          && isList(data.windows, 50) && isList(data.blockedDates, 366);
      }
      allow get: if isTherapist(therapistId);
      allow create, update: if isTherapist(therapistId) && isValid(request.resource.data);
    }

    match /exercises/{exerciseId} {
      function isValid(data) {
        return hasFields(data, [
            'ownerTherapistId', 'title', 'instructions', 'discipline', 'area', 'stopWhen', 'words',
            'drawingId', 'imageId', 'sets', 'reps', 'holdSec', 'timesPerWeek', 'isArchived',
            'updatedAt'
          ])
          && isTherapist(data.ownerTherapistId)
          && isText(data.title, 1, 120) && isText(data.instructions, 1, 4000)
          && isDiscipline(data.discipline) && isOptionalId(data.area)
          && isText(data.stopWhen, 0, 4000) && isText(data.words, 0, 2000)
          && isOptionalId(data.drawingId) && isOptionalId(data.imageId)
          && isOptionalInteger(data.sets, 1, 100) && isOptionalInteger(data.reps, 1, 1000)
          && isOptionalInteger(data.holdSec, 1, 3600)
          && isOptionalInteger(data.timesPerWeek, 1, 14)
          && data.isArchived is bool && data.updatedAt is int;
      }
      allow read: if isTherapist(resource.data.ownerTherapistId);
      allow create: if isValid(request.resource.data);
      allow update: if isTherapist(resource.data.ownerTherapistId) && isValid(request.resource.data);
    }

    match /templates/{templateId} {
      function isValid(data) {
        return hasFields(data, [
            'ownerTherapistId', 'title', 'discipline', 'precautions', 'items', 'updatedAt'
          ])
          && isTherapist(data.ownerTherapistId)
          && isText(data.title, 1, 120) && isDiscipline(data.discipline)
          && isText(data.precautions, 0, 4000) && isList(data.items, 30)
          && data.updatedAt is int;
      }
      allow read, delete: if isTherapist(resource.data.ownerTherapistId);
      allow create: if isValid(request.resource.data);
      allow update: if isTherapist(resource.data.ownerTherapistId) && isValid(request.resource.data);
    }

    match /appointments/{appointmentId} {
      allow read: if isParty(resource.data);
      // A list cannot look up each patient. Leaving a care team closes the open visits, so an open
      // visit implies the assignment.
      allow list: if isTherapist(resource.data.therapistId)
        && resource.data.status in ['booked', 'in_progress'];
    }

    match /rooms/{roomId}/signals/{signalId} {
      function isAdmitted() {
        let room = getData('rooms', roomId);
        return isParty(room) && request.auth.uid in room.admittedIds;
      }
      function isValid(data) {
        return hasFields(data, [
            'senderId', 'sessionId', 'targetSessionId', 'type', 'payload', 'sequence', 'deleteAt'
          ])
          && data.senderId == request.auth.uid
          && isText(data.sessionId, 1, 128) && isOptionalId(data.targetSessionId)
          && isText(data.type, 1, 20) && isText(data.payload, 0, 65536)
          && data.sequence is int && data.deleteAt is timestamp;
      }
      allow read: if isAdmitted();
      allow create: if isAdmitted() && isValid(request.resource.data);
      allow delete: if isAppUser(resource.data.senderId);
    }

    match /threads/{threadId} {
      // The audited "open thread" action sets openUntil.
      function isOpen() {
        let thread = getData('threads', threadId);
        return isParty(thread) && request.time.toMillis() < thread.openUntil[request.auth.uid];
      }
      allow get: if isOpen();

      match /messages/{messageId} {
        allow read: if isOpen();
      }
    }

    // Unread counts only. The tab badge listens to this document.
    match /inboxes/{userId} {
      allow get: if isAppUser(userId);
    }

    match /outbox/{entryId} {
      allow read: if isAppUser(resource.data.userId);
    }
  }
}

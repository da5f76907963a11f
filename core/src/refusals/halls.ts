import {conflict, invalid, tooMany} from './define.ts';

export const hallRefusals = {
  tooFarToCheckIn: conflict(
    'Check in when you are within 200 m of the hall',
    'Κάνε check-in όταν είσαι έως 200 μ. από την αίθουσα',
  ),
  positionTooRough: conflict(
    'Your phone gives only a rough position. Allow precise location for Steka, turn on Wi-Fi, and try again',
    'Το κινητό σου δίνει θέση μόνο κατά προσέγγιση. Επίτρεψε την ακριβή τοποθεσία για το Steka, άνοιξε το Wi-Fi και δοκίμασε ξανά',
  ),
  hallRetired: conflict(
    'This hall is no longer listed. Choose another',
    'Η αίθουσα δεν είναι πια στον κατάλογο. Διάλεξε άλλη',
  ),
  tooManyStars: tooMany(
    'You have starred {max} halls. Remove a star first',
    'Έχεις {max} αγαπημένες αίθουσες. Αφαίρεσε πρώτα μία',
  ),
  correctionClosed: conflict(
    'Another moderator has already dealt with this correction',
    'Άλλος συντονιστής έχει ήδη χειριστεί αυτή τη διόρθωση',
  ),
  hallExists: conflict(
    'A hall of this name already stands there. Edit that one',
    'Υπάρχει ήδη εκεί αίθουσα με αυτό το όνομα. Άλλαξε εκείνη',
  ),
  hallChanged: conflict(
    'Someone has just changed this to “{value}”. Enter the same to save the rest, or reload the page',
    'Κάποιος μόλις άλλαξε αυτό το στοιχείο σε «{value}». Βάλε το ίδιο για να αποθηκευτούν τα υπόλοιπα ή ανανέωσε τη σελίδα',
  ),
  sampleKeepsName: invalid(
    'A sample hall cannot become a real one. Add the real hall as new, with no id',
    'Ένα δείγμα δεν γίνεται πραγματική αίθουσα. Πρόσθεσέ την ως νέα, χωρίς id',
  ),
  unknownHallCity: invalid(
    'This is not one of the directory’s cities. Name the nearest of them, in Greek or English',
    'Η πόλη δεν είναι στον κατάλογο. Γράψε την πλησιέστερη από τις πόλεις του, στα ελληνικά ή στα αγγλικά',
  ),
  badDegrees: invalid(
    'Write decimal degrees, such as 37.9838 or 37,9838',
    'Γράψε δεκαδικές μοίρες, όπως 37,9838 ή 37.9838',
  ),
  outsideGreece: invalid(
    'This lies outside Greece. Check the decimal point, and that latitude and longitude are not swapped',
    'Το σημείο είναι εκτός Ελλάδας. Έλεγξε την υποδιαστολή και μήπως πλάτος και μήκος είναι ανάποδα',
  ),
  badTableCount: invalid(
    'Write a whole number, or leave it empty if unknown',
    'Γράψε ακέραιο αριθμό ή άφησέ το κενό αν δεν ξέρεις',
  ),
  badHours: invalid(
    'Write hours like “Mo-Fr 17:00-01:00; Sa-Su 12:00-03:00”',
    'Γράψε το ωράριο όπως «Δε-Πα 17:00-01:00; Σα-Κυ 12:00-03:00»',
  ),
  unknownAmenity: invalid(
    'Choose from Bar, Food, Wi-Fi, Parking, Air conditioning, Wheelchair access, Lessons and Cue hire, with commas between',
    'Διάλεξε από Μπαρ, Φαγητό, Wi-Fi, Πάρκινγκ, Κλιματισμός, Πρόσβαση ΑμεΑ, Μαθήματα και Ενοικίαση στέκας, με κόμματα ανάμεσα',
  ),
  badLink: invalid(
    'Write a web address that starts with https:// or http://',
    'Γράψε διεύθυνση που αρχίζει με https:// ή http://',
  ),
  badPhone: invalid(
    'Write one Greek number of ten digits',
    'Γράψε έναν ελληνικό αριθμό με δέκα ψηφία',
  ),
  hallNeedsPlace: invalid(
    'Write its address, or use your position if you are there',
    'Γράψε τη διεύθυνση ή, αν είσαι εκεί, βάλε την τοποθεσία σου',
  ),
  badYesOrNo: invalid('Write yes or no', 'Γράψε ναι ή όχι'),
  fileNotUtf8: invalid(
    'The file is not UTF-8 text. In Excel choose Save As, then “CSV UTF-8”',
    'Το αρχείο δεν είναι κείμενο UTF-8. Στο Excel διάλεξε «Αποθήκευση ως» και μετά «CSV UTF-8»',
  ),
  fileNotOverpass: invalid(
    'This is not a complete Overpass JSON export. Run the query with [out:json] and “out center”, and save the raw data',
    'Δεν είναι πλήρης εξαγωγή Overpass JSON. Τρέξε το ερώτημα με [out:json] και «out center» και αποθήκευσε τα ακατέργαστα δεδομένα',
  ),
  fileNotWorkbook: invalid(
    'This is not an Excel workbook that can be read. Save it again as .xlsx, with no password',
    'Το αρχείο δεν διαβάζεται ως βιβλίο του Excel. Αποθήκευσέ το ξανά ως .xlsx, χωρίς κωδικό',
  ),
  workbookTooLarge: invalid(
    'The workbook is too large once unpacked. Copy only the halls into a new one, or save it as “CSV UTF-8”',
    'Το βιβλίο είναι πολύ μεγάλο όταν αποσυμπιεστεί. Αντίγραψε μόνο τις αίθουσες σε νέο βιβλίο ή αποθήκευσέ το ως «CSV UTF-8»',
  ),
  sheetIgnored: invalid(
    'This sheet has no header row and is left out',
    'Το φύλλο δεν έχει γραμμή επικεφαλίδων και παραλείπεται',
  ),
  fileNoHeader: invalid(
    'No header row was found. One of the first rows must name the columns name, city, lat and lng',
    'Δεν βρέθηκε γραμμή επικεφαλίδων. Μία από τις πρώτες γραμμές πρέπει να έχει τις στήλες Όνομα, Πόλη, Πλάτος και Μήκος',
  ),
  fileNoHalls: invalid(
    'The file holds no hall that can be imported',
    'Το αρχείο δεν έχει καμία αίθουσα για εισαγωγή',
  ),
  fileHasProblems: invalid(
    'Nothing was imported. Fix the rows that the preview names',
    'Δεν έγινε εισαγωγή. Διόρθωσε τις γραμμές που δείχνει η προεπισκόπηση',
  ),
  columnMissing: invalid('This column is missing', 'Λείπει αυτή η στήλη'),
  columnTwice: invalid(
    'This column appears twice. Remove one',
    'Η στήλη υπάρχει δύο φορές. Αφαίρεσε τη μία',
  ),
  columnIgnored: invalid(
    'This column is not known and is left out',
    'Η στήλη δεν αναγνωρίζεται και παραλείπεται',
  ),
  rowOpenQuote: invalid(
    'A quotation mark is opened and never closed',
    'Ένα εισαγωγικό ανοίγει και δεν κλείνει ποτέ',
  ),
  rowTooWide: invalid(
    'The row has more cells than the header. Put quotation marks around a cell that holds the separator',
    'Η γραμμή έχει περισσότερα κελιά από τις επικεφαλίδες. Βάλε σε εισαγωγικά το κελί που περιέχει το διαχωριστικό',
  ),
  rowBadId: invalid(
    'This is not a hall’s id. Empty the id cell for a new hall',
    'Δεν είναι id αίθουσας. Για νέα αίθουσα άφησε κενό το κελί id',
  ),
  rowRepeats: invalid(
    'This is the same hall as in row {row}',
    'Είναι η ίδια αίθουσα με τη γραμμή {row}',
  ),
  rowIsTitle: invalid(
    'Taken as a title and left out',
    'Θεωρήθηκε τίτλος και παραλείπεται',
  ),
  rowIsSample: invalid(
    'A sample hall that is not listed here is left out',
    'Δείγμα αίθουσας που δεν είναι στον κατάλογο, παραλείπεται',
  ),
  rowFarFromCity: invalid(
    'The position is {km} km from this city. Check both',
    'Το σημείο απέχει {km} χλμ. από αυτή την πόλη. Έλεγξέ τα και τα δύο',
  ),
  rowMovesHall: invalid(
    'This moves the hall by {km} km. If it is another branch, give both their addresses',
    'Η αίθουσα μετακινείται κατά {km} χλμ. Αν είναι άλλο κατάστημα, γράψε τη διεύθυνση και των δύο',
  ),
  rowListsAgain: invalid(
    'This hall was retired, and will be listed again',
    'Η αίθουσα είχε αποσυρθεί και θα ξαναμπεί στον κατάλογο',
  ),
  cellIgnored: invalid(
    'This cannot be read for certain, so that fact stays as it was',
    'Δεν διαβάζεται με βεβαιότητα, οπότε το στοιχείο μένει όπως ήταν',
  ),
  amenityIgnored: invalid(
    'This is not one of the directory’s amenities. The others are added, and none is removed',
    'Δεν είναι από τις παροχές του καταλόγου. Οι υπόλοιπες προστίθενται και καμία δεν αφαιρείται',
  ),
  osmNoName: invalid(
    'Left out: it has no name',
    'Παραλείπεται: δεν έχει όνομα',
  ),
  osmNoPosition: invalid(
    'Left out: it has no position. End the query with “out center”',
    'Παραλείπεται: δεν έχει θέση. Κλείσε το ερώτημα με «out center»',
  ),
  osmNoCity: invalid(
    'Left out: no city of the directory lies within {km} km. Add it in the editor',
    'Παραλείπεται: καμία πόλη του καταλόγου δεν είναι έως {km} χλμ. μακριά. Πρόσθεσέ τη από τη φόρμα',
  ),
  osmRepeats: invalid(
    'Left out: it is the same hall as {row}',
    'Παραλείπεται: είναι η ίδια αίθουσα με το {row}',
  ),
};
